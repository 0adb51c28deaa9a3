/** Closes every stack screen and shows the tab `tabName`. */
export function navigateToTab(navigation, tabName, params) {
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
}
