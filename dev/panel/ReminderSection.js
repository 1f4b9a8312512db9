export const ReminderSection = () => null;
