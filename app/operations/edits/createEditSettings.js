import { NEUTRAL_VALUES } from "../../utils/edit/editValues";

export function createEditSettings(photo) {
  return { id: photo.settingsId, ...NEUTRAL_VALUES, updatedAt: photo.addedAt };
}
