/** A choice's label and its Material Design icon, whose name keeps its literal type. */
export const detail = <Icon extends string>(
  fr: string,
  en: string,
  icon: Icon,
) => ({
  label: {fr, en},
  icon,
});
