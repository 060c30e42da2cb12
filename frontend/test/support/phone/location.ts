export const location = {
  isAllowed: true,
  /** `{lat, lng}`. With null, no fix ever comes. */
  position: null,
  timesAsked: 0,
  reset() {
    Object.assign(location, { isAllowed: true, position: null, timesAsked: 0 });
  },
};

export const expoLocation = {
  Accuracy: { High: 4 },
  async requestForegroundPermissionsAsync() {
    location.timesAsked += 1;
    return { granted: location.isAllowed };
  },
  async getCurrentPositionAsync() {
    if (!location.position) return new Promise(() => {});
    // A promise stands for a slow fix.
    const { lat, lng } = await location.position;
    return { coords: { latitude: lat, longitude: lng } };
  },
};
