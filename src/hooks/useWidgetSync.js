export const useWidgetSync = () => {};
