module.exports = { ...require('../jest.node.config'), displayName: 'gateway' };
