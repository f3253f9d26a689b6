declare module '*.zip' {
    /** The asset module that Metro creates for the file. */
    const assetModule: number;
    export default assetModule;
}
