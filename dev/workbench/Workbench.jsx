import { useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { getConditions } from "../device/conditions";
import { LAUNCH_ACTION_NAMES } from "../seed/launchActions";
import Control from "./Control";
import { CONTROL_SECTIONS } from "./controlSections";
import "./Workbench.css";

const FRAME_MARGIN = 56;
// Every path serves the same page, and browsers refuse to nest a page inside its own URL.
const FRAME_PATH = "/phone";

function createFrameUrl(launchActions) {
  const conditions = Object.fromEntries(new URLSearchParams(location.search));
  return `${FRAME_PATH}?${new URLSearchParams({ ...conditions, ...launchActions })}`;
}

/** Copies the frame's conditions to the address bar, so that a reload keeps them. */
function mirrorFrameUrl(frameWindow) {
  const url = new URL(`/${frameWindow.location.search}`, location.href);
  LAUNCH_ACTION_NAMES.forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, "", url);
}

function relaunchFrame(frameWindow, launchActions) {
  frameWindow.location.replace(createFrameUrl(launchActions));
}

/** The app in a phone-sized frame, beside the controls of the simulated phone. */
export default function Workbench() {
  const [initialFrameUrl] = useState(createFrameUrl);
  const frameRef = useRef(null);
  const [conditions, setConditions] = useState(getConditions);
  const windowHeight = useWindowDimensions().height;
  const [width, height] = conditions.screen.split("x").map(Number);
  const scale = Math.min(1, windowHeight / (height + FRAME_MARGIN));

  function handleInput(control, value) {
    const frameWindow = frameRef.current.contentWindow;
    const devApi = frameWindow.printlightDev;
    if (control.launchAction) return relaunchFrame(frameWindow, { [control.launchAction]: value });
    if (!devApi) return;
    if (control.method) return devApi[control.method](value);

    devApi.setConditions({ [control.condition]: value });
    setConditions(devApi.getConditions());
    mirrorFrameUrl(frameWindow);
    if (control.needsRelaunch) relaunchFrame(frameWindow, {});
  }

  return (
    <div className="workbench">
      <main style={{ width }}>
        <iframe
          ref={frameRef}
          title="Printlight"
          src={initialFrameUrl}
          style={{ width, height, transform: `translate(-50%, -50%) scale(${scale})` }}
          data-background={conditions.background}
          onLoad={(event) => mirrorFrameUrl(event.target.contentWindow)}
        />
      </main>
      <aside>
        <h1>Printlight</h1>
        <p>Development preview. Exports go to Downloads.</p>
        {CONTROL_SECTIONS.map(({ title, controls }) => (
          <section key={title}>
            <h2>{title}</h2>
            <div className="control-group">
              {controls.map((control) => (
                <Control
                  key={control.label}
                  control={control}
                  value={conditions[control.condition]}
                  onInput={(value) => handleInput(control, value)}
                />
              ))}
            </div>
          </section>
        ))}
      </aside>
    </div>
  );
}
