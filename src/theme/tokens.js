// Design tokens. Greys carry the layout, the accent marks actions and selection, and any other
// colour means status. See LOOK.md.

export const COLOR_TOKENS = {
    page: '#F4F5F7',
    surface: '#FFFFFF',
    surfaceMuted: '#F9FAFB',
    fill: '#F2F4F7',
    border: '#E4E7EC',
    borderStrong: '#D0D5DD',
    backdrop: 'rgba(16, 24, 40, 0.45)',
    pressed: 'rgba(16, 24, 40, 0.08)',
    text: '#101828',
    textSecondary: '#475467',
    textMuted: '#667085',
    textOnAccent: '#FFFFFF',
    accent: '#4F46E5',
};

/** `text` on `tint` has a contrast of 4.5 or more. `mark` is for dots and bars. */
export const TONES = {
    neutral: { text: '#475467', tint: '#F2F4F7', outline: '#D0D5DD', mark: '#667085' },
    accent: { text: '#4F46E5', tint: '#EEF2FF', outline: '#C7D2FE', mark: '#4F46E5' },
    success: { text: '#067647', tint: '#ECFDF3', outline: '#ABEFC6', mark: '#17B26A' },
    warning: { text: '#B54708', tint: '#FFFAEB', outline: '#FEDF89', mark: '#F79009' },
    danger: { text: '#B42318', tint: '#FEF3F2', outline: '#FECDCA', mark: '#F04438' },
    info: { text: '#175CD3', tint: '#EFF8FF', outline: '#B2DDFF', mark: '#2E90FA' },
    leave: { text: '#6941C6', tint: '#F4F3FF', outline: '#D9D6FE', mark: '#7A5AF8' },
};

export const ATTENDANCE_TONES = {
    full: 'success',
    half: 'warning',
    overtime: 'info',
    absent: 'danger',
    leave: 'leave',
};

export const INITIALS_COLORS = [
    { text: '#3538CD', tint: '#E0EAFF' },
    { text: '#067647', tint: '#DCFAE6' },
    { text: '#B54708', tint: '#FEF0C7' },
    { text: '#C11574', tint: '#FCE7F6' },
    { text: '#175CD3', tint: '#D1E9FF' },
    { text: '#5925DC', tint: '#EBE9FE' },
];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { sm: 8, control: 10, group: 12, sheet: 16 };
export const TOUCH_TARGET_SIZE = 48;
export const MAX_FONT_SCALE = 1.3;

/** One family a weight: each name is both the Android file name and the iOS PostScript name. */
export const FONT_FAMILIES = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
    display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
    heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
    title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
    strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
    medium: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
    secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
};

/** The white, bordered container of a group of rows. */
export const GROUP_STYLE = {
    backgroundColor: COLOR_TOKENS.surface,
    borderColor: COLOR_TOKENS.border,
    borderRadius: RADII.group,
    borderWidth: 1,
    overflow: 'hidden',
};

/** The frame of every input. */
export const INPUT_STYLE = {
    backgroundColor: COLOR_TOKENS.surface,
    borderColor: COLOR_TOKENS.borderStrong,
    borderRadius: RADII.control,
    borderWidth: 1,
    minHeight: TOUCH_TARGET_SIZE,
};

/** The text of every input. It has no line height, which misplaces the iOS caret. */
export const INPUT_TEXT_STYLE = {
    color: COLOR_TOKENS.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
};
