import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGalleryState } from "../../hooks/gallery/useGalleryState";
import { useHeicSupport } from "../../hooks/useHeicSupport";
import { usePreferences } from "../../hooks/usePreferences";
import { useRuntime } from "../../hooks/useRuntime";
import { refreshProxies } from "../../operations/photos/refreshProxies";
import { savePreferences } from "../../operations/preferences";
import { ALBUM_NAME, PROXY_SIZES } from "../../utils/session/options";
import { formatCount } from "../../utils/text/formatCount";
import AppText from "../common/AppText";
import Header from "../common/Header";
import MessageStack from "../common/MessageStack";
import Screen from "../common/Screen";
import Section from "../common/Section";
import SegmentedRow from "../common/SegmentedRow";
import ToggleRow from "../common/ToggleRow";
import FormatRow from "../export/FormatRow";
import QualityRow from "../export/QualityRow";
import styles from "./PreferencesScreen.styles";
import PrivacySection from "./PrivacySection";
import StorageSection from "./StorageSection";

const PROXY_OPTIONS = PROXY_SIZES.map((size) => ({ value: size, label: String(size) }));
const PROXY_FOOTNOTE =
  "Thumbnails are drawn from a small copy of each photo. Exports keep their full resolution.";

export default function PreferencesScreen({ navigation }) {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const preferences = usePreferences();
  const isHeicSupported = useHeicSupport();
  const pendingProxyCount = useGalleryState((state) => state.pendingProxyCount);

  function changeProxySize(proxySize) {
    savePreferences(runtime, { proxySize });
    refreshProxies(runtime);
  }

  return (
    <Screen>
      <Header title="Settings" onBack={navigation.goBack} />
      <View style={[styles.body, { marginBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Section label="Export defaults">
            <FormatRow
              format={preferences.defaultFormat}
              isHeicSupported={isHeicSupported}
              onChange={(defaultFormat) => savePreferences(runtime, { defaultFormat })}
            />
            <QualityRow
              quality={preferences.defaultQuality}
              onChange={(defaultQuality) => savePreferences(runtime, { defaultQuality })}
            />
            <ToggleRow
              label="Save to app album"
              description={`Collects your exports in “${ALBUM_NAME}”.`}
              isOn={preferences.albumDefault}
              onChange={(albumDefault) => savePreferences(runtime, { albumDefault })}
            />
          </Section>
          <Section label="Thumbnails" footnote={PROXY_FOOTNOTE}>
            <SegmentedRow
              label="Proxy size"
              description={
                pendingProxyCount > 0
                  ? `Updating ${formatCount(pendingProxyCount, "photo")}…`
                  : "Long edge, in pixels"
              }
              options={PROXY_OPTIONS}
              value={preferences.proxySize}
              onChange={changeProxySize}
            />
          </Section>
          <StorageSection />
          <PrivacySection />
          <AppText variant="notice" color="textTertiary" style={styles.version}>
            Printlight {runtime.services.system.appVersion}
          </AppText>
        </ScrollView>
        <MessageStack />
      </View>
    </Screen>
  );
}
