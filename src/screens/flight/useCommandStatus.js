import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../components/InlineAlert.js";
import { useFlightStore } from "../../state/FlightContext.js";
import { selectIsParked } from "./flightSelectors.js";

const COMMAND_TONES = { sending: "info", accepted: "success", failed: "error" };
const ACCEPTED_STATUS_DURATION_MS = 5000;

/**
 * Returns the alert for the last flight command, or null. A failure stays until the next command. An acceptance
 * expires, because the drone may since have done more.
 */
export function useCommandStatus() {
  const { t } = useTranslation();
  const command = useFlightStore((state) => (selectIsParked(state) ? null : state.command));
  const [expiredCommand, setExpiredCommand] = useState(null);

  useEffect(() => {
    if (command?.status !== "accepted") return;
    const timerId = setTimeout(() => setExpiredCommand(command), ACCEPTED_STATUS_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [command]);

  if (command === null || command === expiredCommand) return null;
  const message = t(`flight.commandStatuses.${command.status}`, { command: t(`flight.commands.${command.name}`) });
  return <InlineAlert testID="command-status" tone={COMMAND_TONES[command.status]} message={message} />;
}
