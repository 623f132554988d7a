import { expect, test } from "./support/fixtures";

test("buying Plus raises the daily limit to 200", async ({ app }) => {
  await app.launchSignedIn({ link: "roamlark://profile" });

  await app.getButton("Upgrade").click();
  await app.getButton("Get Plus for €4.99 a month").click();

  await expect(app.getText("200 of 200 messages left today")).toBeVisible();
  expect(await app.callApi("GET", "/profile")).toMatchObject({ tier: "plus" });
});
