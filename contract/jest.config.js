module.exports = {
  ...require('../jest.node.config'),
  displayName: 'contract',
  transformIgnorePatterns: ['/node_modules/(?!geodesy/)'],
};
