from wagedial.catalogue.content.definitions import build_room_prompt

# Ordered as one decision unfolds, from weighing the offer to reviewing the outcome.
ROOM_PROMPTS = (
    build_room_prompt(
        "room.experience",
        "I am weighing a raise or a promotion. Have you faced a choice like that?",
        recently="Yes, quite recently.",
        earlier="Yes, a while ago.",
        now="I am facing one right now.",
        never="No, but I can give you an outside view.",
    ),
    build_room_prompt(
        "room.priority",
        "What would you look at first in an offer like this?",
        prices="Whether it beats rising prices.",
        time="What it does to my free time.",
        growth="Where it leads next.",
        people="Who I would be working with.",
    ),
    build_room_prompt(
        "room.evidence",
        "What would you bring to the conversation?",
        results="A short list of my results.",
        duties="The duties I have already taken on.",
        market="The going rate for the role.",
        feedback="Feedback from people I work with.",
    ),
    build_room_prompt(
        "room.opening",
        "How would you open it?",
        request="With a clear request.",
        contribution="With what I have contributed.",
        question="By asking how the offer was set.",
        writing="In writing, ahead of time.",
    ),
    build_room_prompt(
        "room.alternative",
        "If the pay could not move, what would you ask for instead?",
        time="Fewer hours or more leave.",
        flexibility="Remote days or flexible hours.",
        review="A set date to review it.",
        training="Training or a clearer path up.",
    ),
    build_room_prompt(
        "room.decision",
        "When the final offer came, how would you decide?",
        minimum="Against a minimum I set beforehand.",
        wait="After sleeping on it.",
        discuss="By talking it over with someone close.",
        compare="By comparing it with my other options.",
    ),
)
