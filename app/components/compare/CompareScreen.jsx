import { KeyboardAvoidingView, View } from "react-native";
import { MAX_COLUMN_COUNT, useComparedLuts } from "../../hooks/compare/useComparedLuts";
import { useSelectedPhotos } from "../../hooks/gallery/useSelectedPhotos";
import EmptyState from "../common/EmptyState";
import Header from "../common/Header";
import MessageStack from "../common/MessageStack";
import Screen from "../common/Screen";
import ColumnChooser from "./ColumnChooser";
import styles from "./CompareScreen.styles";
import CompareTable from "./CompareTable";

export default function CompareScreen({ navigation }) {
  const photos = useSelectedPhotos();
  const { lutIds, toggleLut } = useComparedLuts();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <Header
          title="Compare looks"
          subtitle="Tap a column to apply it"
          onBack={navigation.goBack}
        />
        <View style={styles.fill}>
          {lutIds.length > 0 ? (
            <CompareTable photos={photos} lutIds={lutIds} />
          ) : (
            <EmptyState
              icon="grid"
              title="Choose your looks"
              message={`Pick up to ${MAX_COLUMN_COUNT} LUTs from the strip below.`}
            />
          )}
          <MessageStack />
        </View>
        <ColumnChooser photo={photos[0]} lutIds={lutIds} onToggle={toggleLut} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
