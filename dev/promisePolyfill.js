// Expo CLI calls Promise.withResolvers on each rebuild, and Node 20 does not have it.
Promise.withResolvers ??= () => {
    const resolvers = {};
    const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
    return { promise, ...resolvers };
};
