import BottomBar from "../common/BottomBar";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";

export default function ErrorScreen({ title, message, actionLabel, onAction }) {
  return (
    <Screen>
      <EmptyState icon="alert-circle" title={title} message={message} />
      <BottomBar>
        <Button icon="refresh" label={actionLabel} onPress={onAction} />
      </BottomBar>
    </Screen>
  );
}
