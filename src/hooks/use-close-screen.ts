import { StackActions, useNavigation, useRoute } from "@react-navigation/native"

/**
 * Returns a function that removes the calling screen from the stack. Use it after asynchronous work:
 * `goBack` removes the top screen, which by then can be another one.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation()
  const { key: routeKey } = useRoute()
  return () =>
    navigation.dispatch((state) => ({ ...StackActions.pop(), source: routeKey, target: state.key }))
}
