export type ImportParams = {
  Imports: undefined;
};

export const importScreens = {};
