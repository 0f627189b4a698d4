import { z } from "./zod";

/** The app generates UUIDs, but accepts any short string from a file written by another tool. */
export const idSchema = z.string().min(1).max(100);

export type IdGenerator = () => string;
