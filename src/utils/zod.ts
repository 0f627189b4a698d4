import { z } from "zod";

// zod compiles object parsers with `new Function` by default, which is slow on Hermes. It reads
// this option when a schema is constructed, so every schema imports `z` from this module.
z.config({ jitless: true });

export { z };
