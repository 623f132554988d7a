/** Prepares the dev database, then runs the API, the worker, Metro and the browser preview. */
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import concurrently from "concurrently";
import ports from "./ports.json" with { type: "json" };

const PYTHON = ".venv/bin/python";
// The dev API signs anyone in without a code, so it listens on other interfaces only on request.
const apiHost = process.env.API_HOST ?? "127.0.0.1";

if (!existsSync(`server/${PYTHON}`)) {
  console.error(
    "server/.venv is missing. Install the server's packages as the README shows.",
  );
  process.exit(1);
}

const preparation = spawnSync(PYTHON, ["-m", "dev", "prepare"], {
  cwd: "server",
  stdio: "inherit",
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
App preview  http://localhost:${ports.preview}
API          http://localhost:${ports.api}
Metro        http://localhost:${ports.metro}

Sign-in codes appear in this log and in the preview's panel. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: "api",
      cwd: "server",
      command: `${PYTHON} -m dev serve --host ${apiHost} --port ${ports.api}`,
    },
    { name: "worker", cwd: "server", command: `${PYTHON} -m dev worker` },
    {
      name: "metro",
      command: `react-native start --no-interactive --port ${ports.metro}`,
    },
    { name: "preview", command: "vite --config dev/vite.config.mjs" },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);

result.catch(() => {
  process.exitCode = 1;
});
