export const radius = {card: 15, sheet: 24, pill: 30} as const;

export const size = {button: 55, tabBar: 70, touch: 44} as const;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 28} as const;
