import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { ADJUSTMENT_GROUPS } from "../../utils/edit/adjustments";
import AdjustmentPanel from "./AdjustmentPanel";
import AdjustmentTabBar from "./AdjustmentTabBar";
import styles from "./AdjustmentTabs.styles";

const Tabs = createBottomTabNavigator();

/** The Look, Light and Film panels. `onDrag` and `onCommit` receive partial edit values. */
export default function AdjustmentTabs({ settings, onDrag, onCommit }) {
  return (
    <View style={styles.tabs}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <AdjustmentTabBar
            settings={settings}
            activeKey={state.routes[state.index].name}
            onSelect={(groupKey) => navigation.navigate(groupKey)}
          />
        )}
      >
        {ADJUSTMENT_GROUPS.map(({ key }) => (
          <Tabs.Screen key={key} name={key}>
            {() => (
              <AdjustmentPanel
                groupKey={key}
                settings={settings}
                onDrag={onDrag}
                onCommit={onCommit}
              />
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </View>
  );
}
