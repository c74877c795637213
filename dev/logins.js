/** The accounts that `npm run dev` seeds. */
export const DEV_LOGINS = {
  empty: { email: "pilot@example.com", password: "swathline-pilot" },
  demo: { email: "demo@example.com", password: "swathline-demo" },
};
