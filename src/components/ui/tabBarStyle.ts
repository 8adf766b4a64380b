/** The `tabBarStyle` with which a screen hides the tabs, and gets back the rail's width. */
export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;
