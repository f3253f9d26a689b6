/** The content of `assets/map/relief-manifest.json`, which describes the tile archive. */
export interface ReliefManifest {
    /** A prefix of the archive's SHA-256 digest. It names the installation directory. */
    version: string;
    tileCount: number;
    byteCount: number;
}
