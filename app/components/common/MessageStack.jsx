import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useRuntime } from "../../hooks/useRuntime";
import Message from "./Message";
import styles from "./MessageStack.styles";

const CONFIRMATION_TIMEOUT = 2500;
const UNDO_TIMEOUT = 8000;

/** Shows the current messages over the bottom edge of its parent, without moving any layout. */
export default function MessageStack({ style }) {
  const { messages } = useRuntime();
  const { confirmation, alerts } = useStore(messages.store);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!confirmation) return undefined;
    const timeout = confirmation.action ? UNDO_TIMEOUT : CONFIRMATION_TIMEOUT;
    const timer = setTimeout(() => messages.dismiss(confirmation.id), timeout);
    return () => clearTimeout(timer);
  }, [confirmation, messages]);

  if (!isFocused) return null;
  return (
    <View style={[styles.stack, style]}>
      {alerts.map((alert) => (
        <Message key={alert.id} message={alert} isAlert onDismiss={messages.dismiss} />
      ))}
      {confirmation && (
        <Message key={confirmation.id} message={confirmation} onDismiss={messages.dismiss} />
      )}
    </View>
  );
}
