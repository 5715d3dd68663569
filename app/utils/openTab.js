/**
 * Closes whatever was pushed, and shows a tab.
 * @param {'Map' | 'Events' | 'Chats' | 'Dating' | 'Me'} screen
 * @param {{ section?: string }} [params]
 */
export const openTab = (navigation, screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true });
