import ErrorScreen from "./ErrorScreen";

/** The error boundary's fallback. Restart remounts the screens; records and jobs outlive them. */
export default function RenderErrorScreen({ resetErrorBoundary }) {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your photos, LUTs and edits are safe. Restart to carry on."
      actionLabel="Restart"
      onAction={resetErrorBoundary}
    />
  );
}
