import { createStore } from "zustand/vanilla";
import { createId } from "../../utils/createId";

const MAX_ALERT_COUNT = 3;

/** The messages on screen: at most one confirmation, which fades, and alerts, which stay. */
export function createMessageQueue() {
  const store = createStore(() => ({ confirmation: null, alerts: [] }));

  return {
    store,

    showConfirmation(text, { onUndo } = {}) {
      const action = onUndo && { label: "Undo", onPress: onUndo };
      store.setState({ confirmation: { id: createId(), text, action } });
    },

    /** An alert's text is its id, so a repeated alert replaces the earlier one. */
    showAlert(text, { action } = {}) {
      const otherAlerts = store.getState().alerts.filter((alert) => alert.id !== text);
      store.setState({
        alerts: [...otherAlerts, { id: text, text, action }].slice(-MAX_ALERT_COUNT),
      });
    },

    dismiss(id) {
      store.setState(({ confirmation, alerts }) => ({
        confirmation: confirmation?.id === id ? null : confirmation,
        alerts: alerts.filter((alert) => alert.id !== id),
      }));
    },
  };
}
