module.exports = { ...require('../jest.node.config'), displayName: 'server' };
