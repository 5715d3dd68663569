/** The Ionicon of each platform in `common/socialLinks`. */
export const platformIcon = (platform) => (platform === 'website' ? 'globe-outline' : `logo-${platform}`);
