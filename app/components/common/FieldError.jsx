import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";

export default function FieldError({ text, style }) {
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="notice" color="danger" style={style}>
      {text}
    </AppText>
  );
}
