export const DatePicker = () => null;
