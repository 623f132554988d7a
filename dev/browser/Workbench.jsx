import axios from "axios";
import { useEffect, useRef, useState } from "react";
import { DEVICE_CONTROLS } from "../fakes/createFakeServices";
import ControlField from "./ControlField";
import { networkControl } from "./network";
import { storedValues } from "./storedValues";
import { textSizeControl } from "./textSize";

const POLL_INTERVAL_MS = 1_000;

const setServerControl = (name, value) =>
  axios.put(`/dev/controls/${name}`, { value });

/** The app in a phone frame, beside a panel that shows sign-in codes and controls the fakes. */
const Workbench = ({ appUrl }) => {
  const frameRef = useRef(null);
  const [serverState, setServerState] = useState({
    lastCode: null,
    logins: [],
    controls: [],
  });
  const [lastEvent, setLastEvent] = useState();

  useEffect(() => {
    const timer = setInterval(async () => {
      setLastEvent(frameRef.current.contentWindow.roamlarkDev?.events.at(-1));
      setServerState((await axios.get("/dev/state")).data);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const { lastCode, logins, controls } = serverState;

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Roamlark" src={appUrl} />
      <aside className="panel">
        <h1>Roamlark preview</h1>
        <a href={appUrl}>Open at full window size</a>

        <h2>Last one-time code</h2>
        <output>{lastCode?.code ?? "None yet"}</output>
        {lastCode && <p>{lastCode.address}</p>}

        <h2>Test logins</h2>
        {logins.map((login) => (
          <p key={login.email}>{login.email}</p>
        ))}

        <h2>Device</h2>
        {[networkControl, textSizeControl, ...DEVICE_CONTROLS].map(
          (control) => (
            <ControlField
              key={control.name}
              control={control}
              value={storedValues.get(control.name) ?? control.options[0]}
              onChange={storedValues.set}
            />
          ),
        )}

        <h2>Server</h2>
        {controls.map((control) => (
          <ControlField
            key={control.name}
            control={control}
            value={control.value}
            onChange={setServerControl}
          />
        ))}

        <h2>Last call to the operating system</h2>
        <p>{lastEvent ? JSON.stringify(lastEvent) : "None yet"}</p>
      </aside>
    </main>
  );
};

export default Workbench;
