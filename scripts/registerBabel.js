// Lets Node run the project's ES modules: node --require ./scripts/registerBabel.js <file>
require('@babel/register')({
    configFile: false,
    presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
});
