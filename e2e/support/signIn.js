import { randomUUID } from "node:crypto";

export const requestEmailCode = async (
  app,
  email = `${randomUUID()}@example.com`,
) => {
  await app.getButton("Continue with e-mail").click();
  await app.page.getByLabel("E-mail address").fill(email);
  await app.getButton("Send code").click();
  await app.page.getByLabel("6-digit code").waitFor();
};

export const enterLastCode = async (app) =>
  app.page.getByLabel("6-digit code").fill(await app.server.getLastCode());

export const signInByEmail = async (app, email) => {
  await requestEmailCode(app, email);
  await enterLastCode(app);
};

export const completeOnboarding = async (app, displayName = "Maya") => {
  await app.page.getByLabel("Your name").fill(displayName);
  await app.getButton("Start exploring").click();
};
