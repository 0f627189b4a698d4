import { ARCH } from "./shapes/arch";
import { FRAME } from "./shapes/frame";
import { HOOP } from "./shapes/hoop";
import { L_BEND } from "./shapes/lBend";
import { OFFSET } from "./shapes/offset";
import { SADDLE } from "./shapes/saddle";
import { U_BEND } from "./shapes/uBend";
import type { Template } from "./template";

/** In the order that "Start from" shows them. */
export const TEMPLATES: readonly Template[] = [L_BEND, U_BEND, OFFSET, SADDLE, HOOP, ARCH, FRAME];
