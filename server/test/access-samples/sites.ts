export default {
  listSites: () => ({}),
  getSite: ({ site }) => ({ id: site.id }),
  createSite: () => ({ name: 'Depot', address: 'Billstrasse 1, Hamburg', lat: 53.5, lng: 10 }),
  updateSite: ({ site }) => ({ id: site.id, name: 'Depot' }),
};
