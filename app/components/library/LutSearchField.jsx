import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useBackButton } from "../../hooks/useBackButton";
import { MAX_NAME_LENGTH } from "../../utils/text/names";
import Icon from "../common/Icon";
import TextButton from "../common/TextButton";
import TextField from "../common/TextField";
import styles from "./LutSearchField.styles";

export default function LutSearchField({ query, onChange, onFocus, onCancel }) {
  useBackButton(onCancel, useIsFocused());
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <View style={styles.background} />
        <Icon name="search" size={18} color="textSecondary" />
        <TextField
          role="searchbox"
          aria-label="Search LUTs"
          placeholder="Name, pack or folder"
          autoFocus
          autoCapitalize="none"
          clearButtonMode="while-editing"
          enterKeyHint="search"
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={onChange}
          onFocus={onFocus}
          style={styles.input}
        />
      </View>
      <TextButton label="Cancel" aria-label="Cancel search" onPress={onCancel} />
    </View>
  );
}
