import { pino } from "pino";
import { runCommand } from "./commands/runCommand.js";
import { startServer } from "./startServer.js";

await runCommand(async (config) => {
  const logger = pino({ level: config.logLevel });
  const server = await startServer({ config, logger });

  let isStopping = false;
  async function stopServer(signal) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, "Stopping");
    await server.stop();
    process.exit(0);
  }
  process.on("SIGTERM", stopServer).on("SIGINT", stopServer);

  logger.info({ port: server.port }, "Listening");
});
