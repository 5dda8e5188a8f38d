// The type-checker runs this file: it holds the adapters' requests and replies to the types that
// each provider publishes.
import type Anthropic from '@anthropic-ai/sdk';
import type * as anthropic from '@fourmost/mobile/services/ai/anthropic';
import type * as gemini from '@fourmost/mobile/services/ai/gemini';
import type * as openAi from '@fourmost/mobile/services/ai/openAi';
import type * as Google from '@google/genai';
import type OpenAI from 'openai';
import type { z } from 'zod';

type KeyOf<T> = T extends object ? keyof T : never;
type At<T, Key> = T extends object ? (Key extends keyof T ? T[Key] : never) : never;
type ItemOf<T> = T extends readonly (infer Item)[] ? Item : never;

/** The names, at any depth, that we use and the provider does not know. */
type Strays<Ours, Theirs> = unknown extends Theirs
  ? never
  : Ours extends readonly (infer Item)[]
    ? Strays<Item, ItemOf<Theirs>>
    : Ours extends object
      ? {
          [Key in keyof Ours]-?: Key extends KeyOf<Theirs>
            ? Strays<Ours[Key], At<Theirs, Key>>
            : Key;
        }[keyof Ours]
      : never;

/** The provider takes what we send. */
type Sends<Theirs, Build extends (...inputs: never[]) => Theirs> = Strays<
  ReturnType<Build>,
  Theirs
>;
/** We take whatever the provider answers. */
type Reads<Ours, Theirs extends Ours> = Strays<Ours, Theirs>;
type Holds<NoStrays extends never> = NoStrays;

/** Google's package has no type for the HTTP body, only for each of its parts. */
interface GenerateContentBody extends Pick<Google.GenerateContentConfig, 'store'> {
  systemInstruction: Google.Content;
  contents: Google.Content[];
  generationConfig: Google.GenerationConfig;
}

export type Shapes = [
  Holds<Sends<OpenAI.Responses.ResponseCreateParamsNonStreaming, typeof openAi.responseRequest>>,
  Holds<
    Sends<
      Omit<OpenAI.Audio.TranscriptionCreateParamsNonStreaming, 'file'>,
      typeof openAi.transcriptionRequest
    >
  >,
  Holds<
    Reads<z.input<typeof openAi.responseReply>, Omit<OpenAI.Responses.Response, 'output_text'>>
  >,
  Holds<Reads<z.input<typeof openAi.transcriptionReply>, OpenAI.Audio.Transcription>>,
  Holds<Reads<z.input<typeof openAi.modelsReply>, OpenAI.ModelsPage>>,

  Holds<Sends<Anthropic.MessageCreateParamsNonStreaming, typeof anthropic.messageRequest>>,
  Holds<Reads<z.input<typeof anthropic.messageReply>, Anthropic.Message>>,
  Holds<Reads<z.input<typeof anthropic.modelsReply>, Anthropic.ModelInfosPage>>,

  Holds<Sends<GenerateContentBody, typeof gemini.contentRequest>>,
  Holds<
    Sends<
      Google.Interactions.CreateModelInteractionParamsNonStreaming,
      typeof gemini.interactionRequest
    >
  >,
  Holds<Reads<z.input<typeof gemini.contentReply>, Google.GenerateContentResponse>>,
  Holds<Reads<z.input<typeof gemini.interactionReply>, Google.Interactions.Interaction>>,
];
