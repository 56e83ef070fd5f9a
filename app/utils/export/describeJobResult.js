import { ALBUM_NAME } from "../session/options";
import { formatCount } from "../text/formatCount";
import { formatNameList } from "../text/formatNameList";

const MAX_LISTED_NAME_COUNT = 3;

/** Returns the summary's `title`, `subtitle` and `notes` for a job that is no longer running. */
export function describeJobResult(job) {
  return { title: getTitle(job), subtitle: getSubtitle(job), notes: getNotes(job) };
}

function getTitle({ done, photoIds }) {
  if (done === photoIds.length) return `${formatCount(done, "photo")} exported`;
  return done === 0 ? "Nothing exported" : `${done} of ${photoIds.length} exported`;
}

function getSubtitle({ done, status, destination, saveToAlbum, withoutAlbumCount }) {
  const prefix = status === "cancelled" ? "Export cancelled. " : "";
  if (done === 0) return `${prefix}Your photos and edits are unchanged.`;
  if (destination === "share") return `${prefix}Ready to share.`;
  const isInAlbum = saveToAlbum && withoutAlbumCount === 0;
  return (
    prefix + (isInAlbum ? `Saved to your “${ALBUM_NAME}” album.` : "Saved to your photo library.")
  );
}

function getNotes({ withoutAlbumCount, incompleteMetadataNames }) {
  const notes = [];
  if (withoutAlbumCount > 0) {
    notes.push({
      icon: "albums",
      label: `${formatCount(withoutAlbumCount, "photo")} saved without the album`,
      description:
        "The album needs full photo access, which you can allow in this phone’s Settings.",
    });
  }
  if (incompleteMetadataNames.length > 0) {
    const nameList = formatNameList(incompleteMetadataNames, MAX_LISTED_NAME_COUNT);
    notes.push({
      icon: "document-text",
      label: "Some metadata couldn’t be kept",
      description: `It was damaged or too large in ${nameList}.`,
    });
  }
  return notes;
}
