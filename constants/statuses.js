/** Gift statuses in progress order, with the label, Ionicons name and tone of each. */
export const STATUS_DETAILS = {
  todo: { label: 'To do', icon: 'ellipse-outline', tone: 'yellow' },
  purchased: { label: 'Purchased', icon: 'bag-check', tone: 'blue' },
  shipping: { label: 'Shipping', icon: 'airplane', tone: 'lavender' },
  received: { label: 'Received', icon: 'cube', tone: 'cyan' },
  wrapped: { label: 'Wrapped', icon: 'gift', tone: 'mint' },
};

export const STATUSES = Object.keys(STATUS_DETAILS);
