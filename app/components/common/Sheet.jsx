import SheetFrame from "./SheetFrame";
import SheetPage from "./SheetPage";

/**
 * A one-page bottom sheet, open for as long as it is mounted. Render it as a sibling after
 * `<Screen>`. Without `onClose` it cannot be dismissed.
 */
export default function Sheet({ onClose, ...pageProps }) {
  return (
    <SheetFrame label={pageProps.title} onClose={onClose}>
      <SheetPage {...pageProps} />
    </SheetFrame>
  );
}
