export interface MemberColor {
  name: string;
  light: string;
  dark: string;
}

/** The stored color preferences index this array, so its order must not change. */
export const MEMBER_COLORS: readonly MemberColor[] = [
  { name: 'Teal', light: '#008082', dark: '#43CBCC' },
  { name: 'Orange', light: '#C45500', dark: '#FF945D' },
  { name: 'Blue', light: '#1A6FE1', dark: '#84B6FF' },
  { name: 'Pink', light: '#CD3688', dark: '#FF86BF' },
  { name: 'Green', light: '#36810C', dark: '#81CB67' },
  { name: 'Violet', light: '#944DD3', dark: '#CA9BFF' },
];

/** The colors that are the same in every theme. */
export const STATUS_COLORS = {
  light: {
    onMemberColor: '#FFFFFF',
    success: '#067A55',
    danger: '#C62839',
    onStatus: '#FFFFFF',
    dangerContainer: '#FDECEE',
    warning: '#8A5200',
    warningContainer: '#FFF1D6',
    scrim: '#00000088',
  },
  dark: {
    onMemberColor: '#0B0D14',
    success: '#46D6A0',
    danger: '#FF8F98',
    onStatus: '#0B0D14',
    dangerContainer: '#3D171C',
    warning: '#FFC861',
    warningContainer: '#38290A',
    scrim: '#000000AA',
  },
};

/** The sign-in button colors that the Apple and Google brand guidelines require. */
export const PROVIDER_BUTTON_COLORS = {
  apple: {
    light: { background: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
};

export const GOOGLE_LOGO_COLORS = {
  blue: '#4285F4',
  green: '#34A853',
  yellow: '#FBBC05',
  red: '#EA4335',
};
