/** The outcome of an action in the user's words, with an optional second line. */
export interface Message {
  title: string;
  detail?: string;
}
