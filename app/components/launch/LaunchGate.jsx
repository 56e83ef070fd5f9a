import { useLaunch } from "../../hooks/useLaunch";
import Screen from "../common/Screen";
import PlaceholderGrid from "../gallery/PlaceholderGrid";
import TitleBar from "../gallery/TitleBar";
import ErrorScreen from "./ErrorScreen";

const READ_FAILURE_TEXT =
  "Nothing has been changed or deleted. Free up some space or restart this phone, then try again.";
const LATER_VERSION_TEXT =
  "They were saved by a newer version of Printlight. Update the app to open them.";

/** Shows `children` once the stored data has loaded. */
export default function LaunchGate({ children }) {
  const { status, error, retryLaunch } = useLaunch();

  if (status === "ready") return children;
  if (status === "failed") {
    return (
      <ErrorScreen
        title="Your photos didn’t load"
        message={error.code === "ERR_FORMAT_VERSION" ? LATER_VERSION_TEXT : READ_FAILURE_TEXT}
        actionLabel="Try again"
        onAction={retryLaunch}
      />
    );
  }
  return (
    <Screen>
      <TitleBar title="Printlight" hasLogo />
      <PlaceholderGrid />
    </Screen>
  );
}
