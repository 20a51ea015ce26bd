import { Platform } from "react-native"

// In a bundle, babel-preset-expo inlines this variable.
process.env.EXPO_OS = Platform.OS
