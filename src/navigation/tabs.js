/** The five tabs in tab bar order. Icons are Material Design Icons; Home shows the logo instead. */
export const TABS = [
  { name: 'Chat', icon: 'chat-outline', selectedIcon: 'chat' },
  {
    name: 'Events',
    icon: 'calendar-blank-outline',
    selectedIcon: 'calendar-blank',
  },
  { name: 'Home' },
  {
    name: 'Directory',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  { name: 'More', icon: 'view-grid-outline', selectedIcon: 'view-grid' },
];

export function isTabName(routeName) {
  return TABS.some((tab) => tab.name === routeName);
}
