from wagedial.catalogue.content.definitions import Topic, build_question

RAISE_TOPIC = Topic(
    id="raise",
    title="Asking for a raise",
    questions=(
        build_question(
            "raise.asked",
            "Have you ever asked for a raise?",
            often="Yes, more than once.",
            once="Yes, once.",
            preparing="Not yet, but I am working up to it.",
            never="No, never.",
        ),
        build_question(
            "raise.outcome",
            "What happened the last time you asked for more pay?",
            accepted="I got what I asked for.",
            compromise="We met somewhere in between.",
            refused="The answer was no, or not yet.",
            never="I have not asked so far.",
        ),
        build_question(
            "raise.timing",
            "When did you choose to bring up pay?",
            review="At a regular review.",
            result="Just after a good result.",
            duties="When my duties grew.",
            never="I have not brought it up.",
        ),
        build_question(
            "raise.evidence",
            "What carried the most weight when you made your case?",
            results="A record of what I had delivered.",
            market="The going rate for my kind of work.",
            offer="Having another offer.",
            never="I have not had to make one.",
        ),
        build_question(
            "raise.first_figure",
            "In your last pay talk, who named a figure first?",
            me="I did.",
            employer="They did.",
            fixed_scale="Nobody. Pay follows a fixed scale.",
            never="I have not had a pay talk.",
        ),
        build_question(
            "raise.after_no",
            "What did you do after hearing no on pay?",
            asked_again="I agreed on goals and asked again.",
            other_terms="I asked for something other than pay.",
            searched="I started looking elsewhere.",
            never="That has not happened to me.",
        ),
        build_question(
            "raise.prices",
            "Has your pay kept up with prices?",
            ahead="Yes, it has stayed ahead.",
            level="Just about.",
            behind="No, it has fallen behind.",
            unsure="I have not worked it out.",
        ),
    ),
)
