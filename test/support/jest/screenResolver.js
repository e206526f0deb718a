module.exports = (p, o) => o.defaultResolver(p, o);
