export const SITE_TYPES = {
  home: { value: 'home', label: 'Home', icon: 'home-outline' },
  business: { value: 'business', label: 'Business', icon: 'domain' },
} as const;
