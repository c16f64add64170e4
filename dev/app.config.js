module.exports = { name: 'Levelwing', slug: 'levelwing', orientation: 'default' };
