import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import GuardedScreens from "./components/common/GuardedScreens";
import CompareScreen from "./components/compare/CompareScreen";
import EditorScreen from "./components/editor/EditorScreen";
import GalleryScreen from "./components/gallery/GalleryScreen";
import LibraryScreen from "./components/library/LibraryScreen";
import PreferencesScreen from "./components/preferences/PreferencesScreen";
import { colors } from "./theme";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};

function renderLayout({ state, children }) {
  return <GuardedScreens routeIndex={state.index}>{children}</GuardedScreens>;
}

export default function RootStack() {
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? "none" : "default",
    // From iOS 26 a swipe anywhere goes back by default, also on the photo, a slider or a sheet.
    fullScreenGestureEnabled: false,
  };

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator layout={renderLayout} screenOptions={screenOptions}>
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="LutLibrary" component={LibraryScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
