// A browser makes room for its keyboard by itself. The library does nothing there, but would load Reanimated at the start.
export { Fragment as KeyboardProvider } from "react";
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from "react-native";
