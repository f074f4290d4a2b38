from wagedial.catalogue.content.definitions import Topic, build_question

MOVE_TOPIC = Topic(
    id="move",
    title="Moving",
    questions=(
        build_question(
            "move.for_work",
            "Have you ever moved for work?",
            abroad="Yes, to another country.",
            domestic="Yes, within my country.",
            considering="No, but I am considering it.",
            never="No, and I plan to stay.",
        ),
        build_question(
            "move.buying_power",
            "Did your money go further after a move?",
            further="Yes, noticeably.",
            same="About as far as before.",
            less="No, it bought less.",
            never="I have not moved.",
        ),
        build_question(
            "move.surprise_cost",
            "Which cost surprised you most in a new place?",
            housing="Housing.",
            daily="Food and getting around.",
            services="Tax, health care or childcare.",
            none="None, or I have not moved.",
        ),
        build_question(
            "move.settling",
            "How long did a new place take to feel like home?",
            months="A few months.",
            year="A year or more.",
            not_yet="It never quite did.",
            never="I have not moved.",
        ),
        build_question(
            "move.reason_to_stay",
            "What keeps you where you live now?",
            people="Family and friends.",
            work="My work.",
            cost="The cost of moving.",
            content="I simply like it here.",
        ),
        build_question(
            "move.lower_pay",
            "Would you take lower pay to live somewhere cheaper?",
            done="I already have.",
            yes="Yes, if I came out ahead.",
            depends="Only for the right place.",
            no="No, I would not.",
        ),
        build_question(
            "move.hardest_part",
            "What was the hardest part of moving?",
            people="Leaving people behind.",
            home="Finding a home.",
            paperwork="The paperwork.",
            never="I have not moved.",
        ),
    ),
)
