export const shopScreens = {};
